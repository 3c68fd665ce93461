<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Wantwait</string>

    <string name="billing_already_owned">This Google account already has Plus. Tap Restore purchases.</string>
    <string name="billing_cancelled">The purchase was cancelled.</string>
    <string name="billing_failed">Google Play couldn’t finish this. Try again in a moment.</string>
    <string name="billing_item_unavailable">Google Play doesn’t offer this plan for your account or country.</string>
    <string name="billing_offline">Google Play can’t be reached.</string>
    <string name="billing_unavailable">Google Play can’t take a payment. Check your account and payment method in the Play Store.</string>
    <string name="billing_unsupported">Subscriptions need an up-to-date Play Store on this phone.</string>

    <string name="share_empty">Nothing to hold here. Share a link, some text or a picture.</string>
    <string name="share_failed">Couldn’t save this. Check your storage space and share it again.</string>
    <string name="share_image_failed">Couldn’t copy the picture. Try adding it from Wantwait.</string>
    <string name="share_image_too_large">This picture is over %1$d MB. Try a screenshot instead.</string>

    <string name="countdown_days">%1$dd left</string>
    <string name="countdown_days_hours">%1$dd %2$dh left</string>
    <string name="countdown_hours">%1$dh left</string>
    <string name="countdown_minutes">%1$dm left</string>

    <string name="widget_description">Your savings and the next hold to end.</string>
    <string name="widget_empty_caption">Tempted? Add it.</string>
    <string name="widget_empty_title">Nothing on hold</string>
    <string name="widget_locked">See your savings here with Plus</string>
    <string name="widget_money_saved">Money Saved</string>
    <string name="widget_no_snapshot">Open Wantwait to see your savings</string>
    <string name="widget_ready_caption">Still want it?</string>
    <string name="widget_ready_count">%1$d ready</string>
    <string name="widget_ready_title">Ready to decide</string>

    <string name="widget_preview_countdown">5h left</string>
    <string name="widget_preview_ready_count">1 ready</string>
    <string name="widget_preview_title">Trail running shoes</string>
    <string name="widget_preview_total_integer">1,323</string>
    <string name="widget_preview_total_prefix">$</string>
    <string name="widget_preview_total_suffix">.50</string>
</resources>
