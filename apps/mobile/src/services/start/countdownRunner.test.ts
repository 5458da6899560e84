import fc from 'fast-check';

import { launchTestPhone, type TestPhone } from '@test/support/launchTestPhone';
import {
  getRemainingS,
  listCueTimesS,
  listPlayedSounds,
  startTimer,
  THREE_MINUTE_CUES_S,
} from '@test/support/runTimer';

describe('cues', () => {
  test('plays each cue of 3-2-1-0 at its exact time', async () => {
    const phone = await launchTestPhone();
    await startTimer(phone);

    phone.clock.advanceBy(200_000);

    expect(listCueTimesS(phone)).toEqual(THREE_MINUTE_CUES_S);
  });

  test.each([
    [120, 'horn-long minutes-2'],
    [50, 'horn-short seconds-50'],
    [10, 'horn-short seconds-10'],
    [9, 'seconds-9'],
    [0, 'horn-long go'],
  ])('plays, at %i s, %s', async (remainingS, expectedSounds) => {
    const phone = await launchTestPhone();
    await startTimer(phone);

    phone.clock.advanceBy((180 - remainingS) * 1000);

    expect(listPlayedSounds(phone).at(-1)).toBe(expectedSounds);
  });

  test.each([
    [{ voice: false, horn: true }, 'horn-long'],
    [{ voice: true, horn: false }, 'minutes-2'],
  ])('applies the switches %j during a countdown', async (switches, expectedSounds) => {
    const phone = await launchTestPhone();
    await startTimer(phone);

    phone.services.start.sequences.setSoundSwitches(switches);
    phone.clock.advanceBy(60_000);

    expect(listPlayedSounds(phone).at(-1)).toBe(expectedSounds);
  });

  test('preloads every sound before it plays', async () => {
    const phone = await launchTestPhone();
    await startTimer(phone);

    phone.clock.advanceBy(180_000);

    expect(phone.standIns.audio.playbacks.filter(({ wasPreloaded }) => wasPreloaded)).toHaveLength(
      18,
    );
  });

  test('preloads only the horns and the next three cues', async () => {
    const phone = await launchTestPhone();
    const preloadSounds = jest.spyOn(phone.standIns.audio, 'preloadSounds');
    await startTimer(phone);

    phone.clock.advanceBy(65_000);

    expect(preloadSounds).toHaveBeenLastCalledWith([
      'horn-long',
      'horn-short',
      'minutes-1',
      'seconds-50',
      'seconds-40',
    ]);
  });
});

describe('on a locked phone whose timeouts never fire', () => {
  /** Runs 3-2-1-0 for 182 s on native ticks alone, which cycle through `tickDelaysMs`. */
  async function runOnNativeTicks(tickDelaysMs: number[]) {
    const phone = await launchTestPhone({ areTimeoutsSuspended: true });
    let tickCount = 0;
    phone.standIns.background.setTickDelay(() => tickDelaysMs[tickCount++ % tickDelaysMs.length]);
    await startTimer(phone);
    phone.standIns.appState.setForeground(false);
    phone.clock.advanceBy(182_000);
    return phone;
  }

  /** Returns the second that each played cue announces. */
  function listAnnouncedS({ standIns }: TestPhone) {
    return standIns.audio.playbacks.map(({ soundNames }) => {
      const [unit, count = 0] = soundNames[soundNames.length - 1].split('-');
      return Number(count) * (unit === 'minutes' ? 60 : 1);
    });
  }

  function assertForIrregularTicks(maxDelayMs: number, assertPhone: (phone: TestPhone) => void) {
    const delaysMs = fc.array(fc.integer({ min: 40, max: maxDelayMs }), { minLength: 5 });
    return fc.assert(
      fc.asyncProperty(delaysMs, async (tickDelaysMs) =>
        assertPhone(await runOnNativeTicks(tickDelaysMs)),
      ),
      { numRuns: 20 },
    );
  }

  test('plays every cue once while ticks are at most 1 s apart', () =>
    assertForIrregularTicks(1000, (phone) => {
      expect(listAnnouncedS(phone)).toEqual(THREE_MINUTE_CUES_S);
    }));

  test('doubles no cue when ticks stall for up to 4 s', () =>
    assertForIrregularTicks(4000, (phone) => {
      const announcedS = listAnnouncedS(phone);
      expect(announcedS).toEqual([...new Set(announcedS)]);
    }));

  test('plays no cue early, or a second late, when ticks stall for up to 4 s', () =>
    assertForIrregularTicks(4000, (phone) => {
      const playedS = listCueTimesS(phone);
      const delaysS = listAnnouncedS(phone).map((announcedS, index) => announcedS - playedS[index]);
      expect(delaysS.filter((delayS) => delayS < 0 || delayS >= 1)).toEqual([]);
    }));

  test('does not drift when ticks stall for up to 4 s', () =>
    assertForIrregularTicks(4000, (phone) => {
      phone.standIns.appState.setForeground(true);
      expect(getRemainingS(phone)).toBe(-2);
    }));
});
