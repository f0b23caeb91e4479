const TIMESTAMP = '2027-01-04T09:00:00.000Z';

export const TEST_USER = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'maya@example.com',
  displayName: 'Maya Chen',
  avatarUrl: null,
  passkeyEnabled: true,
  createdAt: TIMESTAMP,
};

export const TEST_TEAMMATE = {
  id: '00000000-0000-4000-8000-000000000002',
  displayName: 'Sam Okafor',
};

export const TEST_PARTICIPANTS = [TEST_USER, TEST_TEAMMATE].map(
  ({ id, displayName }) => ({
    id,
    displayName,
    avatarUrl: null,
    isAgent: false,
    isActive: true,
  }),
);

export const TEST_WORKSPACE = {
  id: '00000000-0000-4000-8000-000000000010',
  name: 'Ops',
  plan: 'free',
  ownerId: TEST_USER.id,
  docLimit: 25,
  guestLinkPolicy: 'everyone',
  role: 'owner',
  memberCount: 2,
  createdAt: TIMESTAMP,
};

export function createTestItem(fields = {}) {
  return {
    id: '00000000-0000-4000-8000-000000000100',
    workspaceId: TEST_WORKSPACE.id,
    folderId: null,
    type: 'doc',
    title: 'Move plan',
    visibility: 'workspace',
    createdBy: TEST_USER.id,
    updatedBy: TEST_USER.id,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    deletedAt: null,
    ...fields,
  };
}
