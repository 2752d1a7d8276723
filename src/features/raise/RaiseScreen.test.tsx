import { pressButton, pressTab } from '@dev/testing/actions';
import { advanceTime, resumeApp } from '@dev/testing/device';
import { failStatements } from '@dev/testing/failStatements';
import { renderWithPartner } from '@dev/testing/renderWithPartner';
import { screen } from '@testing-library/react-native';

import { findPartner } from '@/repositories/partner';

const getHeading = (name) => screen.getByRole('heading', { name });

async function renderRaise(samplePartner, options) {
  const app = await renderWithPartner(samplePartner, options);
  await pressTab(/^Raise/);
  return app;
}

describe('growth', () => {
  test.each([
    [12, 'Egg', '18 more to hatch', 40],
    [296, 'Child', '204 more to grow up', 59],
    [812, 'Adult', 'All grown up', 100],
  ])(
    'shows %i points as stage %s with "%s"',
    async (growthPoints, stageLabel, goalText, percent) => {
      await renderRaise({ growthPoints });

      expect(screen.getByLabelText(`${stageLabel}, current stage`)).toBeOnTheScreen();
      expect(screen.getByText(goalText)).toBeOnTheScreen();
      expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: percent });
    },
  );

  test('keeps a celebrated stage below its threshold', async () => {
    await renderRaise({ growthPoints: 25, celebratedStage: 'baby' });

    expect(screen.getByLabelText('Baby, current stage')).toBeOnTheScreen();
    expect(screen.getByText('25 / 150')).toBeOnTheScreen();
  });
});

describe('a tap on the partner', () => {
  beforeEach(async () => {
    await renderRaise({ growthPoints: 150 });
    await pressButton('Say hello to Mochi');
  });

  test('shows a line and the happy pose', () => {
    expect(screen.getByText('I’m glad you came by.')).toBeOnTheScreen();
    expect(screen.getByTestId('child-happy')).toBeOnTheScreen();
  });

  test('shows another line when repeated', async () => {
    await pressButton('Say hello to Mochi');

    expect(screen.getByText('One small step is plenty.')).toBeOnTheScreen();
  });

  test('hides the line after 3200 ms', async () => {
    await advanceTime(3200);

    expect(screen.queryByText('I’m glad you came by.')).toBeNull();
  });
});

describe('sleep', () => {
  test('starts at bedtime while the app is open', async () => {
    await renderRaise({ growthPoints: 150 }, { now: '2027-01-08T22:59' });

    await advanceTime(60_000);

    expect(screen.getByTestId('child-asleep')).toBeOnTheScreen();
  });

  test('continues through a tap', async () => {
    await renderRaise({ growthPoints: 150 }, { now: '2027-01-09T06:59' });

    await pressButton('Say good night to Mochi');

    expect(screen.getByText('Zzz… you did enough today.')).toBeOnTheScreen();
    expect(screen.getByTestId('child-asleep')).toBeOnTheScreen();
  });

  test('ends at wake time', async () => {
    await renderRaise({ growthPoints: 150 }, { now: '2027-01-08T23:30' });

    await resumeApp('2027-01-09T07:00');

    expect(screen.getByTestId('child-idle')).toBeOnTheScreen();
  });
});

describe('celebration', () => {
  test('is recorded as soon as it opens', async () => {
    const { db } = await renderRaise({ growthPoints: 500, celebratedStage: 'child' });

    expect(getHeading('Mochi grew up!')).toBeOnTheScreen();
    expect(findPartner(db).celebratedStage).toBe('adult');
  });

  test('closes to the room, with no dot on the tab', async () => {
    await renderRaise({ growthPoints: 30, celebratedStage: 'egg' });

    await pressButton('Say hello');

    expect(getHeading('Mochi')).toBeOnTheScreen();
    expect(screen.getByLabelText('Raise')).toBeOnTheScreen();
  });

  test('shows two pending stages in order', async () => {
    await renderRaise({ growthPoints: 150, celebratedStage: 'egg' });
    expect(getHeading('Mochi hatched!')).toBeOnTheScreen();

    await pressButton('Say hello');

    expect(getHeading('Mochi got bigger!')).toBeOnTheScreen();
  });

  test('can be closed when its write fails', async () => {
    const { executor } = await renderWithPartner({ growthPoints: 30, celebratedStage: 'egg' });
    failStatements(executor, /^update "partner"/);
    await pressTab(/^Raise/);

    await pressButton('Say hello');

    expect(getHeading('Mochi')).toBeOnTheScreen();
  });
});
