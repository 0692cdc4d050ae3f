import type {DemoOrganisation} from './organisations.ts';

export async function seedTasks(_demo: DemoOrganisation): Promise<void> {}
