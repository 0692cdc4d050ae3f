export const adminScreens = <></>;
