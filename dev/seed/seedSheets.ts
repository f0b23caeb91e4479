import type { DemoWorkspace } from './demoWorkspace';

export async function seedSheets(_demo: DemoWorkspace): Promise<void> {}
