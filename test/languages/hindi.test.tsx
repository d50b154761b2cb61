import { Refusal } from '@doorproof/domain';
import { test } from '@jest/globals';
import {
  choose,
  createStage,
  expectText,
  fillInVisit,
  openCase,
  openTab,
  signInWithACase,
  startVisit,
  submitVisit,
  tap,
  type,
} from '../acceptance/support';

test("a phone that is set to Hindi shows the server's refusal in Hindi", async () => {
  const { phone, executive, launch } = createStage();
  phone.languages = ['ta-IN', 'hi-IN', 'en-IN'];
  await launch();
  await type('ईमेल', executive.email);
  await type('पासवर्ड', 'not the password');
  await tap('साइन इन करें');

  expectText('ईमेल या पासवर्ड गलत है।');
});

test('Hindi chosen in Profile outlasts a restart, and rewords a visit that was refused in English', async () => {
  const stage = await signInWithACase({ dueDate: '2099-03-14' });
  stage.api.refuseNext(
    'sendVerification',
    Refusal.invalid({
      field: 'remarks',
      code: 'too_short',
      values: { min: 40 },
    }),
  );
  await startVisit();
  await fillInVisit(stage);
  await submitVisit();

  await openTab('Profile');
  await choose('हिन्दी');
  await stage.launch();
  await openCase();

  expectText('टिप्पणी: कम से कम 40 अक्षर लिखें।');
  expectText('खुद ग्राहक');
  expectText(/14 मार्च 2099/);
});
