import secrets

from django.db import models


def generate_log_epoch() -> str:
    return secrets.token_hex(8)


class Route(models.TextChoices):
    INTERNET = "internet"
    RADIO = "radio"


class GroupLog(models.Model):
    """The state of one group's log. Its messages and receipts share one gap-free sequence."""

    id = models.UUIDField(primary_key=True)
    epoch = models.CharField(max_length=16, default=generate_log_epoch)
    head_sequence = models.BigIntegerField(default=0)
    # Events up to and including this sequence have been deleted.
    expired_sequence = models.BigIntegerField(default=0)

    def __str__(self) -> str:
        return str(self.id)


class Message(models.Model):
    pk = models.CompositePrimaryKey("group_id", "sequence")
    group = models.ForeignKey(GroupLog, on_delete=models.CASCADE, db_index=False)
    sequence = models.BigIntegerField()
    message_id = models.UUIDField()
    # The uploading device. Not a foreign key: a message outlives the deletion of its device.
    sender_id = models.UUIDField()
    ciphertext = models.TextField()
    stored_at = models.DateTimeField(db_index=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["group", "message_id"], name="unique_group_message"),
        )

    def __str__(self) -> str:
        return str(self.message_id)


class Receipt(models.Model):
    """The rows of a group that share a sequence form one `receipt` event."""

    pk = models.CompositePrimaryKey("group_id", "message_id", "member_id")
    group = models.ForeignKey(GroupLog, on_delete=models.CASCADE, db_index=False)
    sequence = models.BigIntegerField()
    # Not a foreign key: the receipt of a radio message can arrive before the message.
    message_id = models.UUIDField()
    member_id = models.CharField(max_length=8)
    via = models.CharField(max_length=8, choices=Route)
    stored_at = models.DateTimeField(db_index=True)

    class Meta:
        indexes = (models.Index(fields=["group", "sequence"], name="receipt_group_sequence"),)

    def __str__(self) -> str:
        return f"{self.message_id}:{self.member_id}"
