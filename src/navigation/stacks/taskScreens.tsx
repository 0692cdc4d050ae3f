export const taskScreens = <></>;
