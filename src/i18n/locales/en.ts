import { automations } from './en/automations';
import { background } from './en/background';
import { bindings } from './en/bindings';
import { common } from './en/common';
import { connect } from './en/connect';
import { dashboard } from './en/dashboard';
import { device } from './en/device';
import { format } from './en/format';
import { household } from './en/household';
import { hubDashboard } from './en/hubDashboard';
import { hubEntity } from './en/hubEntity';
import { hubError } from './en/hubError';
import { hubSettings } from './en/hubSettings';
import { legal } from './en/legal';
import { log } from './en/log';
import { logMessage } from './en/logMessage';
import { metric } from './en/metric';
import { metricDetail } from './en/metricDetail';
import { metrics } from './en/metrics';
import { native } from './en/native';
import { navigation } from './en/navigation';
import { paywall } from './en/paywall';
import { permissions } from './en/permissions';
import { replies } from './en/replies';
import { settings } from './en/settings';
import { shortcuts } from './en/shortcuts';
import { statistics } from './en/statistics';
import { syncCheck } from './en/syncCheck';
import { syncStatus } from './en/syncStatus';
import { watch } from './en/watch';
import { welcome } from './en/welcome';

/** The source text. Its keys and placeholders are the types that `translate` checks. */
export const en = {
  automations,
  background,
  bindings,
  common,
  connect,
  dashboard,
  device,
  format,
  statistics,
  household,
  hubDashboard,
  hubEntity,
  hubError,
  hubSettings,
  legal,
  log,
  logMessage,
  metric,
  metricDetail,
  metrics,
  native,
  navigation,
  paywall,
  permissions,
  replies,
  settings,
  shortcuts,
  syncCheck,
  syncStatus,
  watch,
  welcome,
} as const;
