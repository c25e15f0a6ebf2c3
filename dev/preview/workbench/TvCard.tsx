import { DateTime } from 'luxon';
import type { FormEvent, ReactElement } from 'react';
import type { TvCommand, TvStatus } from '../bridgeProtocol';
import { Toggle } from './controls';

/** Smaller offsets come from measuring, not from setting the clock. */
const MIN_CLOCK_OFFSET_MS = 1000;

interface TvCardProps {
  label: string;
  status: TvStatus;
  /** The zone in which the clock field is read: the phone's, as for opening hours. */
  timezone: string;
  onCommand(command: TvCommand): void;
}

export function TvCard({ label, status, timezone, onCommand }: TvCardProps): ReactElement {
  const { id, url, isPoweredOn, clockOffsetMs } = status;
  const tvTime = DateTime.now().plus(clockOffsetMs).setZone(timezone);

  function setClock(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault();
    const time = DateTime.fromISO(String(new FormData(event.currentTarget).get('time')), { zone: timezone });
    onCommand({ id, clockOffsetMs: time.diffNow().toMillis() });
  }

  return (
    <section className="tv" aria-label={label}>
      <div className="tv-frame">{isPoweredOn ? <iframe title={`${label} picture`} src={url} /> : 'Off'}</div>
      <header>
        <h2>{label}</h2>
        <a href={url} target="_blank" rel="noreferrer">
          {new URL(url).host}
        </a>
        <Toggle label="Power" value={isPoweredOn} onChange={value => onCommand({ id, isPoweredOn: value })} />
      </header>
      <form key={`${clockOffsetMs} ${timezone}`} onSubmit={setClock}>
        <input
          type="datetime-local"
          name="time"
          aria-label="TV clock"
          required
          defaultValue={tvTime.toFormat("yyyy-MM-dd'T'HH:mm")}
        />
        <button>Set clock</button>
        {Math.abs(clockOffsetMs) >= MIN_CLOCK_OFFSET_MS && (
          <button type="button" onClick={() => onCommand({ id, clockOffsetMs: 0 })}>
            Reset
          </button>
        )}
      </form>
    </section>
  );
}
