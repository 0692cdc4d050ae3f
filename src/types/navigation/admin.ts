export type AdminStackParams = {
  Admin: undefined;
  AdminUsers: undefined;
};
