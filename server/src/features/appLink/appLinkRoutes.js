const APPLICATION_ID = 'com.buzzerlog';

/** Serves the files with which iOS and Android verify that the app may open invite links. */
export const registerAppLinkRoutes = async (app, { config }) => {
  if (config.appleTeamId) {
    app.get('/.well-known/apple-app-site-association', async () => ({
      applinks: {
        details: [
          {
            appIDs: [`${config.appleTeamId}.${APPLICATION_ID}`],
            components: [{ '/': '/invite/*' }],
          },
        ],
      },
    }));
  }

  if (config.androidCertFingerprints) {
    app.get('/.well-known/assetlinks.json', async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APPLICATION_ID,
          sha256_cert_fingerprints: config.androidCertFingerprints,
        },
      },
    ]);
  }
};
