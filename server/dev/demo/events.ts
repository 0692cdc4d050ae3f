import type {DemoOrganisation} from './organisations.ts';

export async function seedEvents(_demo: DemoOrganisation): Promise<void> {}
