import type { DemoWorkspace } from './demoWorkspace';

export async function seedChat(_demo: DemoWorkspace): Promise<void> {}
