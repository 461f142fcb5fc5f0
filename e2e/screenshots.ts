import { getGames } from '@overline/core/api/games';
import { getPicks } from '@overline/core/api/picks';
import { prepareDevice, type Device } from './support/device.ts';
import { expect, test } from './support/test.ts';

const PHONE = { width: 390, height: 844 };

test.use({ viewport: { width: 1680, height: 892 }, deviceScaleFactor: 1.25 });

test('the README’s picture', async ({ browser, page, api }) => {
  const { picks } = await api.call(
    getPicks,
    { query: { sport: 'nba' } },
    await api.newUser('all_annual'),
  );
  const { subjectId, market, side, line } = picks.find(
    (pick) => pick.market.startsWith('pts') && pick.side === 'over',
  )!;
  const { games } = await api.call(getGames, { query: { sport: 'nfl' } });

  async function shoot(path: string, device: Device, ready: RegExp) {
    const phone = await browser.newPage({ viewport: PHONE, deviceScaleFactor: 2.5 });
    await prepareDevice(phone, api, { as: 'all_annual', ...device });
    await phone.goto(path);
    await expect(phone.getByText(ready).first()).toBeVisible();
    await phone.waitForLoadState('networkidle');
    const picture = (await phone.screenshot()).toString('base64');
    return `<img width="${PHONE.width}" style="border-radius:28px" src="data:image/png;base64,${picture}">`;
  }

  const phones = [
    await shoot('/', { sport: 'nba', theme: 'dark' }, /market chance/i),
    await shoot(
      `/player/${subjectId}?market=${market}&side=${side}&line=${line}`,
      { theme: 'dark' },
      /median/i,
    ),
    await shoot(`/game/${games[0].id}`, { theme: 'light' }, /Points by half/),
    await shoot('/trends', { sport: 'nfl', theme: 'light', locale: 'es' }, /partidos de|últimos/),
  ];
  await page.setContent(
    `<body style="margin:24px;display:flex;gap:24px;background:#777">${phones.join('')}</body>`,
  );
  await page.screenshot({ path: 'docs/screens.png' });
});
