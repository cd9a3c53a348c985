from django import forms
from django.contrib.auth.password_validation import validate_password
from django.http import QueryDict

from kitproof.accounts.models import MAX_PASSWORD_LENGTH, User


class NewPasswordForm(forms.Form):
    password = forms.CharField(label="New password", strip=False, max_length=MAX_PASSWORD_LENGTH)
    confirmation = forms.CharField(label="New password again", strip=False)

    def __init__(self, data: QueryDict | None, *, user: User) -> None:
        super().__init__(data)
        self.user = user
        for field in self.fields.values():
            field.widget = forms.PasswordInput({"autocomplete": "new-password"})

    def clean_password(self) -> str:
        password: str = self.cleaned_data["password"]
        validate_password(password, self.user)
        return password

    def clean_confirmation(self) -> str:
        confirmation: str = self.cleaned_data["confirmation"]
        if confirmation != self.data.get("password"):
            raise forms.ValidationError("The two passwords do not match.")
        return confirmation
