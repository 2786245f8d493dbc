import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../src/time/durations.js';
import { type BusinessAndCustomer, createBusinessAndCustomer } from '../support/fixtures.js';
import { getCard, payNewCharge } from '../support/loyalty-fixtures.js';
import { requestVoid } from '../support/sales-fixtures.js';
import {
  DEFAULT_NOW,
  runJob,
  setNowKeepingSessions,
  useTestServer,
} from '../support/test-server.js';
import { getVoidRefusal, type ModelPayment, replayPayments } from './loyalty-model.js';

const server = useTestServer();

interface Scenario extends BusinessAndCustomer {
  payments: ModelPayment[];
  /** Every pay outcome, void result and card status that occurred. */
  observedCases: Set<string>;
}

const subtotalCents = fc.oneof(fc.constantFrom(1, 299, 300), fc.integer({ min: 300, max: 6000 }));
const elapsedHours = fc.oneof(
  fc.integer({ min: 1, max: 30 }),
  fc.integer({ min: 6 * 24, max: 8 * 24 }),
  fc.integer({ min: 178 * 24, max: 186 * 24 }),
);
const command = fc.oneof(
  fc.record({ type: fc.constant('pay'), subtotalCents, shouldRedeem: fc.boolean() }),
  // A run of daily visits reaches a reward, which single payments would rarely do.
  fc.record({
    type: fc.constant('payDaily'),
    subtotalsCents: fc.array(fc.integer({ min: 300, max: 6000 }), { minLength: 4, maxLength: 10 }),
  }),
  fc.record({ type: fc.constant('void'), indexFromEnd: fc.constantFrom(1, 1, 1, 2) }),
  fc.record({ type: fc.constant('advanceClock'), elapsedHours }),
  fc.record({ type: fc.constant('runExpiryJob') }),
);
type Command = typeof command extends fc.Arbitrary<infer Value> ? Value : never;

function replayScenario({ payments }: Scenario) {
  return replayPayments(payments, server.clock.getNow());
}

function advanceClock(durationMs: number) {
  return setNowKeepingSessions(server, addMilliseconds(server.clock.getNow(), durationMs));
}

async function payAndCheckOutcome(scenario: Scenario, subtotal: number, shouldRedeem: boolean) {
  const capCents = shouldRedeem ? replayScenario(scenario).card?.rewardCapsCents[0] : undefined;
  const rewardId = capCents && (await getCard(scenario)).rewards[0].id;

  const { charge, outcome } = await payNewCharge(scenario, subtotal, { rewardId });

  const amountCents = Math.max(subtotal - (capCents ?? 0), 0);
  const paidAt = server.clock.getNow();
  const hasRedeemedReward = capCents !== undefined;
  scenario.payments.push({ chargeId: charge.id, paidAt, amountCents, hasRedeemedReward });
  expect(charge.amountCents).toBe(amountCents);
  expect(outcome).toBe(replayScenario(scenario).outcomes.at(-1));
  scenario.observedCases.add(outcome);
}

async function voidAndCheckResult(scenario: Scenario, indexFromEnd: number) {
  const payment = scenario.payments.at(-indexFromEnd);
  if (!payment) return;
  const expectedRefusal = getVoidRefusal(scenario.payments, payment, server.clock.getNow());

  const { body } = await requestVoid(scenario.business, payment.chargeId);

  expect(body.code).toBe(expectedRefusal);
  if (!expectedRefusal) scenario.payments.pop();
  scenario.observedCases.add(expectedRefusal ?? `voided ${body.outcome}`);
}

async function runCommand(scenario: Scenario, command: Command) {
  switch (command.type) {
    case 'pay':
      return payAndCheckOutcome(scenario, command.subtotalCents, command.shouldRedeem);
    case 'payDaily':
      for (const subtotal of command.subtotalsCents) {
        await advanceClock(DAY_MS);
        await payAndCheckOutcome(scenario, subtotal, false);
      }
      return;
    case 'void':
      return voidAndCheckResult(scenario, command.indexFromEnd);
    case 'advanceClock':
      return advanceClock(command.elapsedHours * HOUR_MS);
    case 'runExpiryJob':
      return runJob(server, 'expire_cards');
  }
}

async function checkCard(scenario: Scenario) {
  const card = await getCard(scenario);

  expect(
    card && {
      status: card.status,
      count: card.count,
      rewardCapsCents: card.rewards.map((reward) => reward.capCents),
      lastVisitDate: card.lastVisitAt.slice(0, 10),
      expiryDate: card.expiresAt.slice(0, 10),
    },
  ).toEqual(replayScenario(scenario).card);
  if (card) scenario.observedCases.add(card.status);
}

it('follows the model through random payments, redemptions, voids, job runs and elapsed time', async () => {
  const observedCases = new Set<string>();

  await fc.assert(
    fc.asyncProperty(fc.array(command, { minLength: 25, maxLength: 35 }), async (commands) => {
      server.clock.setNow(DEFAULT_NOW);
      const scenario = {
        ...(await createBusinessAndCustomer(server)),
        payments: [],
        observedCases,
      };
      for (const nextCommand of commands) {
        await runCommand(scenario, nextCommand);
        await checkCard(scenario);
      }
    }),
    { seed: 2027, numRuns: 20 },
  );

  // Guards the generators: a sequence that never reaches a rule cannot check it.
  expect([...observedCases].toSorted()).toEqual([
    'active',
    'already_counted_today',
    'below_minimum',
    'charge_not_latest',
    'expired',
    'reward_earned',
    'reward_redeemed',
    'visit_added',
    'void_period_expired',
    'voided already_counted_today',
    'voided below_minimum',
    'voided reward_earned',
    'voided reward_redeemed',
    'voided visit_added',
  ]);
}, 120_000);
