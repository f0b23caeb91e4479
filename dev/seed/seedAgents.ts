import type { DemoWorkspace } from './demoWorkspace';

export async function seedAgents(_demo: DemoWorkspace): Promise<void> {}
