from django.urls import path
from django.views.decorators.gzip import gzip_page

from kitproof.sync.views import SyncView

urlpatterns = [path("sync", gzip_page(SyncView.as_view()))]
