export const LIMITS = {
  tasks: 2000,
  todosPerTask: 100,
  projectName: 100,
  phaseName: 60,
  resourceName: 60,
  taskName: 200,
  notes: 10_000,
  todoText: 200,
} as const;
