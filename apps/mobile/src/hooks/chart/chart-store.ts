import {
  chartModel,
  chartSample,
  type ChartChoice,
  type ChartModel,
} from '@overline/core/chart/model';
import type { ChartSubject } from '@overline/core/chart/subject';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

/** `team` chooses between a game's two charts. */
export type Choice = ChartChoice & { team?: string };

export interface Given {
  /** A player, or a game's two teams. */
  subjects: readonly [ChartSubject, ...ChartSubject[]];
  address: Choice;
}

interface Inputs extends Given {
  /** What the user has chosen and the address does not say yet. */
  unwritten: Choice;
}

export interface Chart extends ChartModel, Inputs {
  choose: (changes: Choice) => void;
  follow: (given: Given) => void;
}

export type ChartStore = StoreApi<Chart>;

/** All that decides which games are charted, which the side and the line do not. */
function sampling({ subjects, address, unwritten }: Inputs) {
  const choice = { ...address, ...unwritten, side: undefined, line: undefined };
  const subject = subjects.find(({ teamId }) => teamId === choice.team) ?? subjects[0];
  return { ...choice, subject };
}

function compute(inputs: Inputs, last?: Chart): Inputs & ChartModel {
  const wanted = sampling(inputs);
  const sample =
    last && shallow(wanted, sampling(last)) ? last.sample : chartSample(wanted.subject, wanted);
  return { ...inputs, ...chartModel(sample, { ...inputs.address, ...inputs.unwritten }) };
}

function missingFrom(address: Choice, choice: Choice): Choice {
  const said = new Map(Object.entries(address));
  return Object.fromEntries(
    Object.entries(choice).filter(([name, value]) => said.get(name) !== value),
  );
}

export function createChartStore(first: Given): ChartStore {
  return createStore<Chart>((set) => {
    const update = (given: Partial<Given>, changes?: Choice) =>
      set((last) => {
        const { subjects, address } = { ...last, ...given };
        const unwritten = missingFrom(address, { ...last.unwritten, ...changes });
        const next = compute({ subjects, address, unwritten }, last);
        return { ...next, terms: shallow(next.terms, last.terms) ? last.terms : next.terms };
      });
    return {
      ...compute({ ...first, unwritten: {} }),
      choose: (changes) => update({}, changes),
      follow: (given) => update(given),
    };
  });
}
