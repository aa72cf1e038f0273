import './panel.css';

import type { ReactNode } from 'react';

import type { AuthService } from '@/services/auth/authService';

import { DeviceSection } from './DeviceSection';
import { HealthSection } from './HealthSection';
import { LoginSection } from './LoginSection';
import { MailSection } from './MailSection';
import { NotificationSection } from './NotificationSection';
import { WatchSection } from './WatchSection';
import { WidgetSection } from './WidgetSection';

/** In a wide window, shows the app at the size of a phone beside the development panel. */
export function PreviewFrame({ auth, children }: { auth: AuthService; children: ReactNode }) {
  return (
    <div className="preview">
      <div className="phone">{children}</div>
      <aside className="panel" aria-label="Development panel">
        <LoginSection auth={auth} />
        <DeviceSection />
        <WatchSection />
        <WidgetSection />
        <HealthSection />
        <NotificationSection />
        <MailSection />
      </aside>
    </div>
  );
}
