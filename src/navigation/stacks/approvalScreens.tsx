export const approvalScreens = <></>;
