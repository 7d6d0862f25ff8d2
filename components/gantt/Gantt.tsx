export const Gantt = () => null;
