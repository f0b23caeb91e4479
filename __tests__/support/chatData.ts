import { TEST_TEAMMATE, TEST_USER, TEST_WORKSPACE } from './testData';

export const TEST_ROOM = {
  id: '00000000-0000-4000-8000-000000000200',
  workspaceId: TEST_WORKSPACE.id,
  kind: 'team',
  name: 'general',
  itemId: null,
  item: null,
  memberIds: [TEST_USER.id, TEST_TEAMMATE.id],
  isMuted: false,
  lastSequence: 0,
  lastReadSequence: 0,
  unreadCount: 0,
  lastMessage: null,
};

export function createTestMessage(sequence: number, fields = {}) {
  return {
    id: `message-${sequence}`,
    roomId: TEST_ROOM.id,
    sequence,
    clientId: `client-${sequence}`,
    authorId: TEST_TEAMMATE.id,
    importedAuthorName: null,
    body: `Message ${sequence}`,
    itemRef: null,
    reactions: [],
    createdAt: '2027-01-04T12:00:00.000Z',
    editedAt: null,
    deletedAt: null,
    ...fields,
  };
}

export function createSequenceRange(
  startSequence: number,
  endSequence: number,
) {
  return Array.from(
    { length: endSequence - startSequence + 1 },
    (_value, index) => startSequence + index,
  );
}
