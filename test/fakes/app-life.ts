import type { Stop } from '../../src/platform';

const never = () => new Promise<never>(() => {});

/** One run of the app. Once it ends, the device does nothing more for it and never answers it. */
export function createLife() {
  const stops = new Set<Stop>();
  let ended = false;

  return {
    end() {
      ended = true;
      stops.forEach(stop => stop());
    },

    async ask<Value>(work: () => Value | Promise<Value>): Promise<Value> {
      if (ended) {
        return never();
      }
      try {
        return await work();
      } finally {
        if (ended) {
          await never();
        }
      }
    },

    /** Ends a timer or a subscription with the run. */
    own(stop: Stop): Stop {
      stops.add(stop);
      if (ended) {
        stop();
      }
      return () => {
        stops.delete(stop);
        stop();
      };
    },
  };
}

export type Life = ReturnType<typeof createLife>;
