import { expect, test } from './support/fixtures';
import { getLocalTime } from './support/sampleCatalog';

const GAMES = ['Arcana Heist', 'Neon Courier', 'Emberwake'];

test('a category shows its count and lists its follows by next release', async ({ app }) => {
  await app.launch('/collection', { guestFollows: GAMES });

  await app.tapRow('Games 3 of 10 follows Tomorrow: Emberwake');

  await expect(app.getButton(/ Game /)).toHaveText([/Emberwake/, /Neon Courier/, /Arcana Heist/]);
});

test('a swipe unfollows', async ({ app }) => {
  const member = await app.launchAsMember('/category/game', { follows: GAMES });

  await app.swipeHorizontally(app.getRow('Emberwake'), 'left');
  await app.tapButton('Unfollow');

  await expect(app.getRow('Emberwake')).toBeHidden();
  await expect(app.getButton('Unfollow')).toBeHidden();
  await expect.poll(() => member.listFollowedTitles()).toEqual(['Arcana Heist', 'Neon Courier']);
});

test('Undo brings back a title unfollowed from its menu', async ({ app }) => {
  await app.launch('/category/game', { guestFollows: GAMES });
  await app.chooseMenuAction('Neon Courier', 'Unfollow');
  await expect(app.getTab('Following 2')).toBeVisible();

  await app.tapButton('Undo');

  await expect(app.getRow('Neon Courier')).toBeVisible();
  await expect(app.getTab('Following 3')).toBeVisible();
});

test('a premium member hides a title with a swipe', async ({ app }) => {
  const member = await app.launchAsMember('/category/game', { isPremium: true, follows: GAMES });

  await app.swipeHorizontally(app.getRow('Neon Courier'), 'left');
  await app.tapButton('Hide');

  await app.selectTab('Hidden 1');
  await expect(app.getRow('Neon Courier')).toBeVisible();
  await expect
    .poll(() => member.listFollows())
    .toContainEqual(expect.objectContaining({ title: 'Neon Courier', state: 'hidden' }));
});

test('a completed title can be restored after Premium has ended', async ({ app, api }) => {
  const member = await api.createMember({
    isPremium: true,
    follows: [{ title: 'Emberwake', state: 'completed' }],
  });
  await member.setPremiumExpiry(getLocalTime(-1));
  await app.launch('/category/game', { member });
  await app.selectTab('Completed 1');

  await app.swipeHorizontally(app.getRow('Emberwake'), 'left');
  await app.tapButton('Restore');

  await expect(app.getTab('Following 1')).toBeVisible();
  await expect.poll(() => member.listFollows()).toMatchObject([{ state: 'active' }]);
});

test('the filter narrows a category, and can be cleared when nothing matches', async ({ app }) => {
  await app.launch('/category/game', { guestFollows: GAMES });
  const rows = app.getButton(/ Game /);

  await app.enterSearchText('NEON');
  await expect(rows).toHaveText([/Neon Courier/]);
  await app.enterSearchText('neonx');
  await app.tapButton('Clear filter');
  await expect(rows).toHaveCount(3);
});

test('the menu moves a director to TV', async ({ app }) => {
  await app.launch('/collection', { guestFollows: ['Mei Harakawa'] });
  await app.tapRow('Movies');

  await app.chooseMenuAction('Mei Harakawa', 'Move to TV');

  await expect(app.getHeading('Nothing followed here yet')).toBeVisible();
  await app.tapButton('Back');
  await expect(app.getRow('TV 1 of 10 follows')).toBeVisible();
});
