from django.urls import path

from kitproof.weekly_summary.views import handle_unsubscribe_page

urlpatterns = [path("unsubscribe", handle_unsubscribe_page, name="unsubscribe")]
