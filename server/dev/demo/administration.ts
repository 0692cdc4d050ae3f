import type {DemoOrganisation} from './organisations.ts';

export async function seedAdministration(_demo: DemoOrganisation): Promise<void> {}
