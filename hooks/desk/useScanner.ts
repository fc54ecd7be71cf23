import { useRef, useState } from 'react';
import type { Refusal } from '@/domain/core/refusal';
import { checkInContract, setAttendanceContract, type ScanResult } from '@/domain/desk/contracts';
import { useClub } from '@/hooks/business/useClub';
import { useCallable } from '@/hooks/core/useAction';
import { playErrorHaptic, playSuccessHaptic } from '@/utility/haptics';

/** A code that is still in front of the camera is not scanned again this soon after its result. */
const RESCAN_DELAY_MS = 2500;

export interface Scanner {
  /** True from a scan until its result is dismissed. Other codes are ignored meanwhile. */
  isActive: boolean;
  isPending: boolean;
  result: ScanResult | null;
  error: Refusal | null;
  scanCode(qrToken: string): void;
  /** Like `scanCode`, for a camera, which reports the same code many times a second. */
  handleDetection(qrToken: string): void;
  retryScan(): void;
  admitLateArrival(bookingId: string): void;
  dismissResult(): void;
}

export function useScanner(): Scanner {
  const businessId = useClub().business.id;
  const checkIn = useCallable(checkInContract);
  const setAttendance = useCallable(setAttendanceContract);
  const [scan, setScan] = useState<{ result: ScanResult | null } | null>(null);
  const lastScan = useRef<{ qrToken: string; dismissedAt: number | null }>({
    qrToken: '',
    dismissedAt: 0,
  });

  async function scanCode(qrToken: string): Promise<void> {
    const currentScan = { qrToken, dismissedAt: null };
    lastScan.current = currentScan;
    setAttendance.reset();
    setScan({ result: null });

    const outcome = await checkIn.run({ businessId, qrToken });
    if (lastScan.current !== currentScan) return;
    if (outcome.ok) setScan({ result: outcome.data });
    if (outcome.ok && outcome.data.verdict === 'checked_in') playSuccessHaptic();
    else playErrorHaptic();
  }

  function handleDetection(qrToken: string): void {
    const { dismissedAt } = lastScan.current;
    if (dismissedAt === null) return;
    const isRepeat =
      qrToken === lastScan.current.qrToken && Date.now() - dismissedAt < RESCAN_DELAY_MS;
    if (!isRepeat) void scanCode(qrToken);
  }

  async function admitLateArrival(bookingId: string): Promise<void> {
    const currentScan = lastScan.current;
    const outcome = await setAttendance.run({ businessId, bookingId, status: 'checked_in' });
    if (outcome.ok && lastScan.current === currentScan) {
      setScan({ result: { verdict: 'checked_in', booking: outcome.data } });
    }
  }

  return {
    isActive: scan !== null,
    isPending: checkIn.isPending || setAttendance.isPending,
    result: scan?.result ?? null,
    error: checkIn.error ?? setAttendance.error,
    scanCode,
    handleDetection,
    admitLateArrival,
    retryScan: () => scanCode(lastScan.current.qrToken),
    dismissResult() {
      lastScan.current = { ...lastScan.current, dismissedAt: Date.now() };
      setScan(null);
    },
  };
}
