import { convertToNumber } from '../coercion.ts';
import { divideNumbers } from '../operators.ts';
import { assertArgument, FormulaError } from '../values.ts';
import type { FunctionFamily } from './definition.ts';
import { collectNumbers, sumNumbers } from './numbers.ts';

const MAX_IRR_ITERATION_COUNT = 100;
const IRR_TOLERANCE = 1e-12;

// PMT, FV and PV each solve: present * growth + payment * annuity + future = 0.
export const FINANCIAL_FUNCTIONS: FunctionFamily = {
  PMT: {
    parameters: 'rate, periods, present_value, [future_value], [pay_at_start]',
    description: 'The payment for a loan',
    evaluate: (...args) => {
      const [rate, periodCount, present, future = 0, timing = 0] =
        args.map(convertToNumber);
      const { growth, annuity } = computeFactors(rate, periodCount, timing);
      return -(present * growth + future) / annuity;
    },
  },
  FV: {
    parameters: 'rate, periods, payment, [present_value], [pay_at_start]',
    description: 'The future value of payments',
    evaluate: (...args) => {
      const [rate, periodCount, payment, present = 0, timing = 0] =
        args.map(convertToNumber);
      const { growth, annuity } = computeFactors(rate, periodCount, timing);
      return -(present * growth + payment * annuity);
    },
  },
  PV: {
    parameters: 'rate, periods, payment, [future_value], [pay_at_start]',
    description: 'The present value of payments',
    evaluate: (...args) => {
      const [rate, periodCount, payment, future = 0, timing = 0] =
        args.map(convertToNumber);
      const { growth, annuity } = computeFactors(rate, periodCount, timing);
      return -divideNumbers(future + payment * annuity, growth);
    },
  },
  NPV: {
    parameters: 'rate, value1, [value2], …',
    description: 'The net present value of cash flows',
    kinds: ['value'],
    repeatedKinds: ['range'],
    evaluate: (rate, ...values) => {
      const discountRate = convertToNumber(rate);
      return divideNumbers(
        discountCashFlows(collectNumbers(values), discountRate),
        1 + discountRate,
      );
    },
  },
  IRR: {
    parameters: 'values, [guess]',
    description: 'The internal rate of return',
    kinds: ['range'],
    resultFormat: 'percent',
    evaluate: (values, guess) =>
      findInternalRate(collectNumbers([values]), convertToNumber(guess ?? 0.1)),
  },
};

function computeFactors(rate: number, periodCount: number, timing: number) {
  const growth = (1 + rate) ** periodCount;
  const annuity =
    rate === 0
      ? periodCount
      : ((growth - 1) / rate) * (timing === 0 ? 1 : 1 + rate);
  return { growth, annuity };
}

/** The first cash flow is not discounted. */
function discountCashFlows(cashFlows: number[], rate: number): number {
  return sumNumbers(
    cashFlows.map((cashFlow, period) => cashFlow / (1 + rate) ** period),
  );
}

/** Newton's method, kept above a rate of -100%. */
function findInternalRate(cashFlows: number[], guess: number): number {
  assertArgument(
    cashFlows.some(cashFlow => cashFlow > 0) &&
      cashFlows.some(cashFlow => cashFlow < 0),
    'num',
    'IRR needs both positive and negative values.',
  );
  const weightedCashFlows = cashFlows.map(
    (cashFlow, period) => cashFlow * period,
  );
  let rate = guess;
  for (let iteration = 0; iteration < MAX_IRR_ITERATION_COUNT; iteration++) {
    const derivative = -discountCashFlows(weightedCashFlows, rate) / (1 + rate);
    const step = discountCashFlows(cashFlows, rate) / derivative;
    if (Math.abs(step) < IRR_TOLERANCE) {
      return rate - step;
    }
    rate = Math.max(rate - step, (rate - 1) / 2);
  }
  throw new FormulaError(
    'num',
    'No rate of return was found. Try another guess.',
  );
}
