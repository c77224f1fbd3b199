import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CancelTimeout } from '../platform/clock';
import type { Services } from '../platform/services';
import type { ReadonlyStore } from '../storage/readonlyStore';
import type { Fix } from '../tracking/fix';
import { createLiveSpeedState, updateLiveSpeed } from '../tracking/liveSpeed';
import { SIGNAL_TIMEOUT_MS } from '../tracking/signal';
import { getFixMonotonicMs, updateFixTiming, type FixTiming } from './fixTiming';
import { createLiveReading, INITIAL_READING, NO_SIGNAL, type LiveReading } from './liveReading';
import {
  pauseRecording,
  resumeRecording,
  startRecording,
  summarizeRecording,
  type Recording,
} from './recording';
import type { RecordingRepository } from './recordingRepository';
import { extendTrack, getCheckpoint, type SequencedPoint } from './track';
import { getRecordingS, type Trip } from './trip';
import { createTripWriter, type TripWriter } from './tripWriter';

/** A live fix this recent is where the trip starts, so that its first second is measured. */
const MAX_START_FIX_AGE_MS = 1000;

export interface RecorderState extends LiveReading {
  /** The running trip. It advances with each fix, or each second while no fix is recorded. */
  trip: Trip | null;
  /** The recording time of `trip`, which advances at each whole second. */
  stopwatchS: number;
  /** Every metre that this phone has recorded, including any that wait for a retry. */
  recordedDistanceM: number;
  isWriteFailing: boolean;
}

interface RecorderOptions {
  services: Pick<Services, 'clock' | 'createUuid' | 'logError'>;
  repository: RecordingRepository;
  recordedDistanceM: number;
  continuedRecording: Recording | null;
  onTripSaved(): void;
}

/**
 * Turns fixes into the live reading and the running trip, and stores the trip as it grows.
 * A command that does not apply in the current state does nothing, so a double tap is harmless.
 */
export class TripRecorder {
  readonly store: ReadonlyStore<RecorderState>;
  private readonly setState: StoreApi<RecorderState>['setState'];
  private readonly services: RecorderOptions['services'];
  private readonly writer: TripWriter;
  private recording: Recording | null;
  private liveSpeed = createLiveSpeedState();
  private timing: FixTiming | null = null;
  private cancelSignalTimeout?: CancelTimeout;
  private cancelTick?: CancelTimeout;

  constructor(options: RecorderOptions) {
    const { services, repository, recordedDistanceM, continuedRecording, onTripSaved } = options;
    this.services = services;
    this.recording = continuedRecording;
    const { setState, ...store } = createStore<RecorderState>(() => ({
      ...INITIAL_READING,
      trip: this.summarizeTrip(),
      stopwatchS: 0,
      recordedDistanceM,
      isWriteFailing: false,
    }));
    this.store = store;
    this.setState = setState;
    this.writer = createTripWriter(services, repository, {
      onFailingChange: (isWriteFailing) => setState({ isWriteFailing }),
      onTripSaved,
    });
    this.publishState();
  }

  /** Takes one delivered batch and resolves when it is stored or its write has failed. */
  async handleFixes(batch: Fix[]): Promise<void> {
    const fixes = [...batch].sort((a, b) => a.t - b.t);
    const newestFix = fixes.at(-1);
    if (!newestFix) return;
    const timing = updateFixTiming(this.timing, newestFix.t, this.getMonotonicMs());
    this.timing = timing;

    const reading = this.updateReading(fixes, timing);
    const points = fixes.flatMap((fix) => this.recordFix(fix, getFixMonotonicMs(timing, fix.t)));
    // The gap estimate is the one total that can grow without a new point.
    const trip = this.summarizeTrip();
    const hasGapGrown = trip?.gapDistanceM !== this.store.getState().trip?.gapDistanceM;
    if (points.length > 0 || hasGapGrown) await this.commitTrip(points, reading, trip);
    else this.publishState(reading, trip);
  }

  /** `precedingFixes` are recent fixes that belong to the trip; by default, the current one. */
  async startTrip(precedingFixes: Fix[] = this.getCurrentFixes()): Promise<void> {
    if (this.recording) return;
    const precedingMs = (precedingFixes.at(-1)?.t ?? 0) - (precedingFixes[0]?.t ?? 0);
    const start = new Date(this.services.clock.now() - precedingMs);
    const startMs = this.getMonotonicMs() - precedingMs;
    this.recording = startRecording(this.services.createUuid(), start, startMs);
    await this.commitTrip(precedingFixes.flatMap((fix) => this.recordFix(fix, startMs)));
  }

  async pauseTrip(): Promise<void> {
    if (this.recording?.state !== 'recording') return;
    this.recording = pauseRecording(this.recording, this.getMonotonicMs());
    await this.commitTrip([]);
  }

  async resumeTrip(): Promise<void> {
    if (this.recording?.state !== 'paused') return;
    this.recording = resumeRecording(this.recording, this.getMonotonicMs());
    await this.commitTrip([]);
  }

  /**
   * Returns the saved trip, or null if there was none or it is kept in memory for a retry.
   * A past `endMonotonicMs` leaves the time since then out of the trip.
   */
  async stopTrip(endMonotonicMs = this.getMonotonicMs()): Promise<Trip | null> {
    const { recording } = this;
    if (!recording) return null;
    const summary = summarizeRecording(recording, Math.max(endMonotonicMs, recording.measuredAtMs));
    const trip: Trip = { ...summary, state: 'finished' };
    const checkpoint = getCheckpoint(recording.track);
    const write = this.writer.writeUpdate({ trip, checkpoint, points: [] });
    this.recording = null;
    this.publishState();
    return (await write) ? trip : null;
  }

  /** Stores everything that is still in memory and returns whether that succeeded. */
  flushWrites(): Promise<boolean> {
    return this.writer.flushUpdates();
  }

  private getMonotonicMs(): number {
    return this.services.clock.getMonotonicMs();
  }

  private getCurrentFixes(): Fix[] {
    const { fix, fixMonotonicMs } = this.store.getState();
    return fix && this.getMonotonicMs() - fixMonotonicMs <= MAX_START_FIX_AGE_MS ? [fix] : [];
  }

  /** Returns nothing when `fixes` holds no fix that is newer than the displayed one. */
  private updateReading(fixes: Fix[], timing: FixTiming): LiveReading | undefined {
    const liveSpeed = fixes.reduce(updateLiveSpeed, this.liveSpeed);
    if (liveSpeed === this.liveSpeed || !liveSpeed.fix) return undefined;
    this.liveSpeed = liveSpeed;

    const monotonicMs = this.getMonotonicMs();
    const fixMonotonicMs = getFixMonotonicMs(timing, liveSpeed.fix.t);
    this.cancelSignalTimeout?.();
    this.cancelSignalTimeout = this.services.clock.scheduleTimeout(
      () => this.setState(NO_SIGNAL),
      fixMonotonicMs + SIGNAL_TIMEOUT_MS - monotonicMs,
    );
    return createLiveReading(liveSpeed, fixMonotonicMs, monotonicMs);
  }

  private recordFix(fix: Fix, fixMonotonicMs: number): SequencedPoint[] {
    if (!this.recording) return [];
    const { track, points } = extendTrack(this.recording.track, fix, fixMonotonicMs);
    this.recording = { ...this.recording, track };
    return points;
  }

  private summarizeTrip(): Trip | null {
    return this.recording && summarizeRecording(this.recording, this.getMonotonicMs());
  }

  /** Queues the write before publishing, because a subscriber may stop the trip. */
  private async commitTrip(
    points: SequencedPoint[],
    reading?: LiveReading,
    trip = this.summarizeTrip(),
  ): Promise<void> {
    if (!this.recording || !trip) return;
    const checkpoint = getCheckpoint(this.recording.track);
    const write = this.writer.writeUpdate({ trip, checkpoint, points });
    this.publishState(reading, trip);
    await write;
  }

  /** Publishes the reading and the trip together, so that a fix causes one render. */
  private publishState(reading?: LiveReading, trip = this.summarizeTrip()): void {
    const state = this.store.getState();
    const addedDistanceM = trip ? trip.distanceM - (state.trip?.distanceM ?? 0) : 0;
    this.scheduleTick(trip);
    this.setState({
      ...reading,
      trip,
      stopwatchS: trip ? getRecordingS(trip) : 0,
      recordedDistanceM: state.recordedDistanceM + addedDistanceM,
    });
  }

  /** Ticks when the running duration of `trip` reaches its next whole second. */
  private scheduleTick(trip: Trip | null): void {
    this.cancelTick?.();
    if (!trip) return;
    const runningS = trip.state === 'paused' ? trip.pausedS : getRecordingS(trip);
    const delayMs = 1000 - (Math.round(runningS * 1000) % 1000);
    this.cancelTick = this.services.clock.scheduleTimeout(() => this.handleTick(), delayMs);
  }

  private handleTick(): void {
    const trip = this.summarizeTrip();
    if (trip?.state !== 'recording' || this.store.getState().signal === 'none') {
      this.publishState();
      return;
    }
    // Only the next fix tells whether the time since the last one was moving or idle.
    this.scheduleTick(trip);
    this.setState({ stopwatchS: getRecordingS(trip) });
  }
}
