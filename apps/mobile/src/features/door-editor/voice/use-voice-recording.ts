import { MAX_VOICE_SECONDS } from '@advent/domain/limits';
import { useEffect, useRef, useState } from 'react';
import { useRuntime } from '../../../runtime-context';
import type { Recording, RecordingProgress } from '../../../services/voice-recorder';
import { WAVEFORM_BAR_COUNT } from './waveform';

export type RecordingOutcome = 'denied' | 'failed' | 'too-short' | 'interrupted' | 'limit-reached';

export interface VoiceRecording {
  phase: 'idle' | 'starting' | 'recording' | 'saving';
  durationMs: number;
  /** The most recent input levels, oldest first. */
  levels: number[];
  /** How the last attempt ended, when that needs an explanation. */
  outcome: RecordingOutcome | null;
  startRecording: () => Promise<void>;
  stopRecording: () => void;
  clearOutcome: () => void;
}

const INITIAL_PROGRESS = { durationMs: 0, levels: [] as number[] };

function getSavedOutcome({ durationSec, isInterrupted }: Recording): RecordingOutcome | null {
  if (durationSec >= MAX_VOICE_SECONDS) return 'limit-reached';
  return isInterrupted ? 'interrupted' : null;
}

/** Unmounting stops a recording in progress, and `onSaved` still receives it. */
export function useVoiceRecording(calendarId: string, onSaved: (mediaId: string) => void): VoiceRecording {
  const { services, actions } = useRuntime();
  const [phase, setPhase] = useState<VoiceRecording['phase']>('idle');
  const [outcome, setOutcome] = useState<RecordingOutcome | null>(null);
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const stopController = useRef<AbortController>(null);

  useEffect(() => () => stopController.current?.abort(), []);

  function appendProgress({ durationMs, level }: RecordingProgress): void {
    setPhase('recording');
    setProgress(({ levels }) => ({ durationMs, levels: [...levels, level].slice(-WAVEFORM_BAR_COUNT) }));
  }

  async function recordAndSave(stopSignal: AbortSignal): Promise<RecordingOutcome | null> {
    if (!(await services.voiceRecorder.requestPermission())) return 'denied';
    const recording = await services.voiceRecorder.recordVoice(stopSignal, appendProgress);
    const { uri, durationSec } = recording;
    if (durationSec < 1) return 'too-short';
    setPhase('saving');
    onSaved(await actions.addMedia(calendarId, { kind: 'audio', uri, durationSec }));
    return getSavedOutcome(recording);
  }

  async function startRecording(): Promise<void> {
    stopController.current = new AbortController();
    setOutcome(null);
    setPhase('starting');
    setOutcome(await recordAndSave(stopController.current.signal).catch(() => 'failed' as const));
    setProgress(INITIAL_PROGRESS);
    setPhase('idle');
  }

  return {
    ...progress,
    phase,
    outcome,
    startRecording,
    stopRecording: () => stopController.current?.abort(),
    clearOutcome: () => setOutcome(null),
  };
}
