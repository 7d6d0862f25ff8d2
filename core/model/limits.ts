export const LIMITS = {
  tasks: 2000,
  todosPerTask: 100,
  waitsPerTask: 100,
  resourcesPerTask: 1000,
  specialDays: 1000,
  projectName: 100,
  phaseName: 60,
  resourceName: 60,
  specialDayName: 100,
  taskName: 200,
  notes: 10_000,
  todoText: 200,
} as const;
