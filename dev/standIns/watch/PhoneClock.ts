interface ClockSample {
  /** Phone time minus watch time. */
  offsetMs: number;
  /** The largest possible error of `offsetMs`, which is half the round-trip time. */
  uncertaintyMs: number;
}

const MAX_TRACKED_REQUEST_COUNT = 8;

/** Estimates the phone's clock from request round trips (Cristian's algorithm). */
export class PhoneClock {
  private requestTimesMs: number[] = [];
  private bestSample: ClockSample | null = null;

  recordRequest(nowMs: number): void {
    this.requestTimesMs = [...this.requestTimesMs, nowMs].slice(-MAX_TRACKED_REQUEST_COUNT);
  }

  recordResponse(requestSentAtMs: number, phoneTimeMs: number, nowMs: number): void {
    // The phone broadcasts, so the response can belong to another watch's request.
    if (!this.requestTimesMs.includes(requestSentAtMs)) return;

    const uncertaintyMs = Math.trunc((nowMs - requestSentAtMs) / 2);
    const sample = { offsetMs: phoneTimeMs + uncertaintyMs - nowMs, uncertaintyMs };
    if (this.bestSample === null || shouldReplaceSample(this.bestSample, sample)) {
      this.bestSample = sample;
    }
  }

  /** Returns null until the first round trip completes. */
  getPhoneTimeMs(nowMs: number): number | null {
    return this.bestSample === null ? null : nowMs + this.bestSample.offsetMs;
  }
}

function shouldReplaceSample(current: ClockSample, candidate: ClockSample): boolean {
  const differenceMs = Math.abs(candidate.offsetMs - current.offsetMs);
  const hasClockChanged = differenceMs > candidate.uncertaintyMs + current.uncertaintyMs;
  return hasClockChanged || candidate.uncertaintyMs <= current.uncertaintyMs;
}
