import { useRenderFault } from './renderFault';
import './SampleBanner.css';

/** The size of a standard phone banner, so that the layout around one can be judged. */
export function SampleBanner({ personalized }: { personalized: boolean }) {
  useRenderFault();
  return (
    <div className="sample-banner" dir="ltr" lang="en">
      <svg viewBox="0 0 50 50" aria-hidden>
        <path fill="#CFE3DD" d="M0 0h50v50H0z" />
        <circle fill="#FFF7E3" cx="35" cy="16" r="6" />
        <path fill="#6E9E92" d="M0 40 17 19l14 17 7-7 12 12v9H0z" />
        <path fill="#3F6F66" d="M0 44c16-8 30-4 50 1v5H0z" />
      </svg>
      <p>
        <strong>Sample banner</strong>
        {personalized ? 'Personalized' : 'Non-personalized'}
      </p>
      <span>Ad</span>
    </div>
  );
}
