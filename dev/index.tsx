import { registerRootComponent } from 'expo';
import React from 'react';
import { Platform } from 'react-native';
import { freezeDocumentTitle } from './browser/freezeDocumentTitle';
import { installFontScaleControl } from './browser/installFontScaleControl';
import { installScrollViewFocus } from './browser/installScrollViewFocus';
import { createDevEnvironment } from './createDevEnvironment';
import { DevApp } from './DevApp';
import { DesktopPage, ENVIRONMENT_READY_EVENT } from './panel/DesktopPage';

const MIN_DESKTOP_WIDTH = 800;

function createBrowserRoot(): React.ReactElement {
  const isPanelHidden =
    window.frameElement !== null ||
    new URLSearchParams(window.location.search).get('panel') === 'hidden';
  if (!isPanelHidden && window.innerWidth >= MIN_DESKTOP_WIDTH) return <DesktopPage />;

  freezeDocumentTitle();
  installFontScaleControl();
  installScrollViewFocus();
  const environmentPromise = createDevEnvironment().then((environment) => {
    window.devEnvironment = environment;
    window.frameElement?.dispatchEvent(new Event(ENVIRONMENT_READY_EVENT));
    return environment;
  });
  return <DevApp environmentPromise={environmentPromise} hasPanelBar={!isPanelHidden} />;
}

const rootElement =
  Platform.OS === 'web' ? (
    createBrowserRoot()
  ) : (
    <DevApp environmentPromise={createDevEnvironment()} hasPanelBar />
  );

const DevRoot: React.FC = () => <React.Suspense>{rootElement}</React.Suspense>;

registerRootComponent(DevRoot);
