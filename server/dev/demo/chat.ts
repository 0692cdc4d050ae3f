import type {DemoOrganisation} from './organisations.ts';

export async function seedChat(_demo: DemoOrganisation): Promise<void> {}
