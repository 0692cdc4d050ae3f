/** Administration acts on the current state, so its data is fetched on every visit and never stored on the device. */
export const ADMIN_QUERY_OPTIONS = {staleTime: 0, gcTime: 0, meta: {isTransient: true}};
