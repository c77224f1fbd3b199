import { AxeBuilder } from '@axe-core/playwright';

/** Lists axe's serious and critical findings, one for each element. */
export async function findAccessibilityProblems(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => ({ ruleId: id, html })));
}
