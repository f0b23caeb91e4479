import type { DemoWorkspace } from './demoWorkspace';

export async function seedComments(_demo: DemoWorkspace): Promise<void> {}
