import type { components } from './schema';

export type Schemas = components['schemas'];

export type User = Schemas['User'];
export type Workspace = Schemas['Workspace'];
export type Participant = Schemas['Participant'];
export type Item = Schemas['Item'];
export type ErrorBody = Schemas['ErrorBody'];
