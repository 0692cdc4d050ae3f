import type {DemoOrganisation} from './organisations.ts';

export async function seedPurchaseOrders(_demo: DemoOrganisation): Promise<void> {}
