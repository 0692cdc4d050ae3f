import type {DemoOrganisation} from './organisations.ts';

export async function seedDashboards(_demo: DemoOrganisation): Promise<void> {}
