from dataclasses import dataclass


@dataclass(frozen=True)
class CheckResult:
    description: str
    value: object
    is_passed: bool

    def __str__(self) -> str:
        return f"{'PASS' if self.is_passed else 'FAIL'}  {self.description}: {self.value}"


def check_equal(description: str, actual: object, *, expected: object) -> CheckResult:
    return CheckResult(description, actual, actual == expected)
