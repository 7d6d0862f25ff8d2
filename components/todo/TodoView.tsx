export const TodoView = () => null;
