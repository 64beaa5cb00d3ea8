package APP_PACKAGE.widget;

import android.app.AlarmManager;
import android.app.PendingIntent;
import android.appwidget.AppWidgetManager;
import android.content.ComponentName;
import android.content.Context;
import android.content.Intent;

import com.reactnativeandroidwidget.RNWidgetProvider;

import java.util.Calendar;

/** Asks for a redraw at midnight, since Android's own updates come at most every 30 minutes. */
public class QuickLog extends RNWidgetProvider {
    private static final long WINDOW_MS = 10 * 60 * 1000;

    @Override
    public void onUpdate(Context context, AppWidgetManager manager, int[] widgetIds) {
        super.onUpdate(context, manager, widgetIds);

        Calendar midnight = Calendar.getInstance();
        midnight.add(Calendar.DAY_OF_YEAR, 1);
        midnight.set(Calendar.HOUR_OF_DAY, 0);
        midnight.set(Calendar.MINUTE, 0);
        midnight.set(Calendar.SECOND, 1);

        int[] allIds = manager.getAppWidgetIds(new ComponentName(context, QuickLog.class));
        Intent update = new Intent(context, QuickLog.class)
            .setAction(AppWidgetManager.ACTION_APPWIDGET_UPDATE)
            .putExtra(AppWidgetManager.EXTRA_APPWIDGET_IDS, allIds);
        PendingIntent redraw = PendingIntent.getBroadcast(
            context, 0, update, PendingIntent.FLAG_UPDATE_CURRENT | PendingIntent.FLAG_IMMUTABLE);

        // An inexact alarm needs no permission, and RTC waits until something else wakes the phone.
        AlarmManager alarms = context.getSystemService(AlarmManager.class);
        alarms.setWindow(AlarmManager.RTC, midnight.getTimeInMillis(), WINDOW_MS, redraw);
    }
}
