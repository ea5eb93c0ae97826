from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.hashers import make_password
from django.contrib.auth.models import PermissionsMixin
from django.db import models

from core.models import BaseModel


class UserManager(BaseUserManager["User"]):
    def create_superuser(self, email: str, password: str | None = None) -> "User":
        return self.create(
            email=self.normalize_email(email),
            password=make_password(password),
            is_staff=True,
            is_superuser=True,
        )


class User(BaseModel, AbstractBaseUser, PermissionsMixin):
    """A therapist, identified by `phone`, or a member of platform staff, identified by `email`."""

    phone = models.CharField(max_length=16, unique=True, null=True, blank=True)
    email = models.EmailField(unique=True, null=True, blank=True)
    is_active = models.BooleanField(default=True)
    is_staff = models.BooleanField(default=False)

    objects = UserManager()

    USERNAME_FIELD = "email"

    def __str__(self) -> str:
        return self.email or str(self.id)


class SignInCode(BaseModel):
    phone = models.CharField(max_length=16, unique=True)
    code_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField()


class AuthSession(BaseModel):
    """A user's one signed-in phone. Deleting the row revokes every token that carries its id."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="auth_session")
    expires_at = models.DateTimeField()
