import { isDeletionConfirmed } from '../../lib/isDeletionConfirmed';

test.each(['DELETE', 'delete', 'Delete ', ' DELETE. ', '"DELETE"', '„DELETE“', 'ＤＥＬＥＴＥ'])(
  'isDeletionConfirmed accepts %j',
  (text) => {
    expect(isDeletionConfirmed(text)).toBe(true);
  },
);

test.each(['', 'DELET', 'DELETED', 'DE LETE', 'do not delete', 'delete?'])(
  'isDeletionConfirmed rejects %j',
  (text) => {
    expect(isDeletionConfirmed(text)).toBe(false);
  },
);
