from kitproof.core.discovery import import_app_modules

urlpatterns = [pattern for module in import_app_modules("urls") for pattern in module.urlpatterns]

handler400 = "kitproof.api.error_responses.handle_bad_request"
handler404 = "kitproof.api.error_responses.handle_unknown_path"
handler500 = "kitproof.api.error_responses.handle_server_error"
