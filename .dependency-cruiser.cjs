const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('core-stands-alone', { path: '^packages/' }, { path: '^(apps|dev|e2e|bench)/' }),
    forbid('apps-know-no-tooling', { path: '^apps/' }, { path: '^(dev|e2e|bench)/' }),
    forbid('apps-stay-apart', { path: '^apps/([^/]+)/' }, { path: '^apps/', pathNot: '^apps/$1/' }),
    forbid('source-knows-no-tests', { path: '/src/' }, { path: '^[^/]+/[^/]+/test/' }),
    forbid(
      'phones-have-no-node',
      { path: '^(packages/core|apps/mobile)/src/' },
      { dependencyTypes: ['core'] },
    ),
    forbid(
      'components-never-fetch',
      { path: '^apps/mobile/src/(app|components)/' },
      { path: 'node_modules/(axios|@tanstack)/', dependencyTypesNot: ['type-only'] },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|dev)/[^/]+/(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
