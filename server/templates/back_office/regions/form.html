{% extends "back_office/layout.html" %}
{% import "back_office/macros/ui.html" as ui %}
{% import "back_office/macros/fields.html" as fields %}
{% import "back_office/macros/editor.html" as editor %}

{% block title %}{% if let Some(region) = stored %}{{ region.name }}{% else %}Новый регион{% endif %}{% endblock %}
{% block back %}{{ ui::back_link("/back-office/regions", "Регионы") }}{% endblock %}

{% block content %}
{% call editor::record_form(form, class="narrow") %}
  <section class="card stack">
    {{ fields::text(form, "name", "Название", hint="Полное, как в адресах: по нему импорт фида определяет регион") }}
    {{ fields::text(form, "center", "Центр карты", placeholder="55.7558, 37.6173", hint="Широта и долгота. Здесь откроется карта, когда участник выберет регион") }}
  </section>
  {{ editor::action_bar(stored.is_some()) }}
{% endcall %}
{% if let Some(region) = stored %}
  {{ ui::confirm_dialog("delete", "/back-office/regions/{}/delete"|format(region.code), "Удалить регион?", "Он пропадёт из списка в приложении. Удалить можно только регион без новостроек.", "Удалить") }}
{% endif %}
{% endblock %}
