import fc from 'fast-check';

export const indexArbitrary = fc.nat(50);

/**
 * Returns an arbitrary of fast-check commands.
 * @param {Record<string, fc.Arbitrary<unknown>>} parameterArbitraries
 * @param {(model: object, app: object, parameters: object) => Promise<void>} runCommand app holds
 *   services, t, formatter and expectExport.
 * @param {(model: object, parameters: object) => boolean} [isApplicable]
 */
export function createCommand(parameterArbitraries, runCommand, isApplicable = () => true) {
  return fc.record(parameterArbitraries).map((parameters) => ({
    check: (model) => isApplicable(model, parameters),
    async run(model, app) {
      await runCommand(model, app, parameters);
      await app.expectExport();
    },
    toString: () => `${runCommand.name}(${JSON.stringify(parameters)})`,
  }));
}
