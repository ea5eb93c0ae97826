from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile


def update_profile(client, **fields):
    return client.patch("/therapists/me", fields)


def delete_account(client):
    return client.delete("/therapists/me")


def upload_photo(client, content):
    photo = SimpleUploadedFile("photo.jpg", content, "image/jpeg")
    return client.put("/therapists/me/photo", {"photo": photo}, format="multipart")


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()
