import type { FakeAccount, FakeThread } from './fake-account.ts';
import {
  formatQuipItem,
  formatQuipList,
  formatQuipTable,
} from './quip-html.ts';

const START_USEC = Date.UTC(2026, 8, 14, 9, 30) * 1000;
const HOUR_USEC = 3_600_000_000;

function createDocument(title: string, body: string): FakeThread {
  return { title, html: `<h1 id='temp:C:title'>${title}</h1>${body}` };
}

export const demoAccount: FakeAccount = {
  name: 'Maya Chen',
  sharedFolderIds: ['market'],
  groupFolderIds: ['handbook'],
  userNames: { SamAEAOkafo: 'Sam Okafor' },
  folders: {
    private: { title: 'Private', threadIds: ['NotAAAnotes'] },
    starred: { title: 'Starred', threadIds: ['PlaAAAplan1'] },
    trash: { title: 'Trash' },
    market: {
      title: 'Autumn market',
      threadIds: ['PlaAAAplan1', 'ChaAAAcrew1'],
      folderIds: ['money'],
    },
    money: { title: 'Money', threadIds: ['BudAAAbudge'] },
    handbook: { title: 'Handbook', threadIds: ['WelAAAwelco'] },
  },
  threads: {
    PlaAAAplan1: {
      ...createDocument(
        'Market plan',
        `<p id='intro' class='line'>We open on <span annotationid="opening" id="opening">Saturday at nine</span>. Costs are in <control><a href="https://quip.com/BudgetSecret">Market budget</a></control>.</p>
        <h2 id='tasks'>Before opening</h2>
        ${formatQuipList(7, formatQuipItem('Book the square', 'checked') + formatQuipItem('Print the signs') + formatQuipItem('Confirm the card readers'))}
        ${formatQuipTable(
          'Stalls',
          [
            ['Food', '8'],
            ['Crafts', '12'],
            ['Total', ['=SUM(B1:B2)', '20']],
          ],
          ['Kind', 'Stalls'],
        )}`,
      ),
      messages: [
        {
          id: 'm1',
          author_name: 'Sam Okafor',
          created_usec: START_USEC,
          text: 'Could we start at ten?',
          annotation: { id: 'opening' },
        },
        {
          id: 'm2',
          author_name: 'Maya Chen',
          created_usec: START_USEC + HOUR_USEC,
          text: 'The permit says nine.',
          annotation: { id: 'opening' },
        },
      ],
    },
    BudAAAbudge: {
      ...createDocument(
        'Market budget',
        formatQuipTable('Costs', [
          ['Item', 'Cost'],
          ['Permit', '$450.00'],
          ['Signs', '$1,280.50'],
          ['Total', ['=SUM(B2:B3)', '$1,730.50']],
        ]),
      ),
      type: 'SPREADSHEET',
      secretPath: 'BudgetSecret',
    },
    WelAAAwelco: createDocument(
      'Your first week',
      formatQuipList(
        6,
        formatQuipItem('Meet the crew') + formatQuipItem('Walk the square'),
      ),
    ),
    NotAAAnotes: createDocument(
      'My notes',
      `<p id='note' class='line'>Ask about a winter market.</p>`,
    ),
    ChaAAAcrew1: {
      title: 'Market crew',
      type: 'CHAT',
      messages: [
        {
          id: 'm3',
          author_name: 'Maya Chen',
          created_usec: START_USEC,
          text: 'https://quip.com/SamAEAOkafo can you bring the gazebo?',
          mention_user_ids: ['SamAEAOkafo'],
        },
      ],
    },
  },
};
