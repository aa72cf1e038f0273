const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const INSERTIONS = [
  {
    tag: 'companion-bridge-import',
    anchor: /^import React$/,
    offset: 0,
    newSrc: 'internal import CompanionBridge',
  },
  {
    tag: 'companion-bridge-conformance',
    anchor: /^@main$/,
    offset: 0,
    newSrc: 'extension PhoneCompanion: CompanionBridgeHost {}',
  },
  {
    tag: 'companion-bridge-launch',
    anchor: /didFinishLaunchingWithOptions launchOptions:/,
    offset: 2,
    newSrc: [
      '    CompanionBridgeRegistry.host = PhoneCompanion.shared',
      '    WatchSessionDelegate.shared.activate()',
    ].join('\n'),
  },
];

/** Connects the bridge module and WatchConnectivity on every launch, including background ones. */
module.exports = function withCompanionBridge(config) {
  return withAppDelegate(config, (modConfig) => {
    for (const insertion of INSERTIONS) {
      modConfig.modResults.contents = CodeGenerator.mergeContents({
        ...insertion,
        src: modConfig.modResults.contents,
        comment: '//',
      }).contents;
    }
    return modConfig;
  });
};
