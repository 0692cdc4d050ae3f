import type {AuthBrowser} from '../../src/types/nativeServices';

export const browserAuthBrowser: AuthBrowser = {openAuthSession: async () => null};
